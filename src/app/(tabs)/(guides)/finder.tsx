export { FinderScreen as default } from "@/components/guides/finder/finder-screen";
