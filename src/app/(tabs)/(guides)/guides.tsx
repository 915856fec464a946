export { GuidesScreen as default } from "@/components/guides/home/guides-screen";
