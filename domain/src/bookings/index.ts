export * from './booking';
export * from './bookingCommands';
export * from './bookingPass';
