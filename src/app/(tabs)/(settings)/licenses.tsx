export { LicensesScreen as default } from "@/components/about/licenses-screen";
