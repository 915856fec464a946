export { BreedingScreen as default } from "@/components/breeding/breeding-screen";
