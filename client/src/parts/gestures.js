// All that is pinched or dragged, whose libraries are a quarter of the app's size.

export default {
  PhotoSurface: () => require("../components/photos/PhotoSurface").default,
  PhotoViewer: () => require("../components/photos/PhotoViewer").default,
  PlanViewer: () => require("../components/plans/PlanViewer").default,
};
