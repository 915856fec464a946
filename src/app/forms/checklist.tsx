export { ChecklistScreen as default } from "@/components/printing/checklist-screen";
