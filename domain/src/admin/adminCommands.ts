import { employeeCommands } from './employeeCommands';
import { recordCommands } from './recordCommands';
import { scheduleCommands } from './scheduleCommands';
import { settingsCommands } from './settingsCommands';

export const adminCommands = { ...employeeCommands, ...recordCommands, ...scheduleCommands, ...settingsCommands };
