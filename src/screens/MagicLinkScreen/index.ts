export {MagicLinkScreen} from './MagicLinkScreen';
