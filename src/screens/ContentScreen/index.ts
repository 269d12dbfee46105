export {ContentScreen} from './ContentScreen';
