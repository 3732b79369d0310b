export const chatErrors = {
  not_in_conversation: [403, 'Only the two people in this conversation can write in it.'],
  recipient_left: [409, 'This person has left the company, so they cannot get messages.'],
};
