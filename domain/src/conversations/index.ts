export * from './conversationCommands';
export * from './splitTextByContacts';
export * from './thread';
