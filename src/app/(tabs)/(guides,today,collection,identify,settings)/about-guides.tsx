export { AboutGuidesScreen as default } from "@/components/guides/about-guides-screen";
