export { changeMember } from './changeMember';
export { createTeam } from './createTeam';
export { deleteAccount } from './deleteAccount';
export { joinTeam } from './joinTeam';
export { removeMember } from './removeMember';
export { replaceInvite } from './replaceInvite';
