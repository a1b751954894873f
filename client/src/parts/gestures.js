// All that is pinched or dragged, whose libraries are a quarter of the app's size.

export default {
  PhotoSurface: () => require("../components/photos/PhotoSurface"),
  PhotoViewer: () => require("../components/photos/PhotoViewer"),
  PlanViewer: () => require("../components/plans/PlanViewer"),
};
