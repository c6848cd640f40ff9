// A browser has no native gesture or keyboard layer to set up.
export { Fragment as default } from "react";
