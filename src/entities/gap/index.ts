export {useGaps, type Gap} from './hooks/useGaps';
export {useResolveGap} from './hooks/useResolveGap';
