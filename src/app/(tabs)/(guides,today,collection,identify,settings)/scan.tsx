export { ScanScreen as default } from "@/components/labels/scan-screen";
