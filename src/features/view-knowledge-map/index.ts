export {KnowledgeMapView} from './ui/KnowledgeMapView';
