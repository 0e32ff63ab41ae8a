export { FloorEditor as default } from '@/components/floorplan/editor/FloorEditor';
