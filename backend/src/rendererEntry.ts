// The second bundle of the deployment, which only a function that renders loads.
export { renderPicture } from './renderer/renderPicture';
