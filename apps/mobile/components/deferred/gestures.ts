// All that needs Reanimated or Gesture Handler. Expo loads whatever two deferred files share with the page
// itself, so these are one file.
export { PhotoCarousel } from '@/components/discover/venue/PhotoCarousel';
export { PanZoom } from '@/components/floorplan/drawing/PanZoom';
export { EditorCanvas } from '@/components/floorplan/editor/EditorCanvas';
export { SheetSurface } from '@/components/ui/SheetSurface';
