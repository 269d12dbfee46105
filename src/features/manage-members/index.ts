export {useMembers} from './hooks/useMembers';
export {MemberList} from './ui/MemberList';
