export { buildPreview as setup } from '../../dev/build-preview';
