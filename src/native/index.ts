export {readApiUrl, readReleaseApiUrl} from './apiUrl';
export {createNativeServices} from './createNativeServices';
