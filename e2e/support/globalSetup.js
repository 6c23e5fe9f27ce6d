export {buildPreview as default} from '../../dev/preview/builtPreview.js';
