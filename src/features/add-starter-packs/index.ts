export {usePackSelection} from './hooks/usePackSelection';
export {useStarterPacks} from './hooks/useStarterPacks';
export {AddPacksButton} from './ui/AddPacksButton';
export {PackChecklist} from './ui/PackChecklist';
export {PackPreview} from './ui/PackPreview';
