export { ExportScreen as default } from "@/components/backup/export-screen";
