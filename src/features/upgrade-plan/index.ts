export {useEntitlement} from './hooks/useEntitlement';
export {useEntitlementSync} from './hooks/useEntitlementSync';
export {useProGate} from './hooks/useProGate';
export {ProBenefits} from './ui/ProBenefits';
export {ProGate} from './ui/ProGate';
export {PurchasePanel} from './ui/PurchasePanel';
export {TeamIdRow} from './ui/TeamIdRow';
export {UpgradeProvider} from './ui/UpgradeProvider';
