export {buildMembersQuery, useMembers} from './hooks/useMembers';
export {MemberList} from './ui/MemberList';
