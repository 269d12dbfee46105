export {SubscriptionScreen} from './SubscriptionScreen';
