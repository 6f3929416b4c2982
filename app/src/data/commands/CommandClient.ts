import {
  CommandError,
  isOutcomeUnknown,
  isTaskCommand,
  type CommandInput,
  type CommandName,
  type CommandRequest,
  type CommandResult,
} from '@kezek/domain';
import { hashKey } from '@tanstack/react-query';
import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import type { Services } from '../../services/Services';
import type { ConnectivityMonitor } from '../connectivity/ConnectivityMonitor';
import { toCommandError } from './toCommandError';

const COMMAND_TIMEOUT_MS = 15_000;
const TASK_COMMAND_TIMEOUT_MS = 60_000;

export class CommandClient {
  isClosed = false;
  /** The `commandId` of each user action whose outcome is unknown, by the hash of its name and input. */
  private readonly unsettledCommandIds = new Map<string, string>();
  private readonly services: Services;
  private readonly monitor: ConnectivityMonitor;

  constructor(services: Services, monitor: ConnectivityMonitor) {
    this.services = services;
    this.monitor = monitor;
  }

  /** Refuses every later command, which would carry the next employee's token. */
  close(): void {
    this.isClosed = true;
  }

  /** Sends one command and rejects with a CommandError. For background work; screens use `useCommand`. */
  async send<Name extends CommandName>(
    name: Name,
    input: CommandInput<Name>,
    commandId = this.services.device.generateId(),
  ): Promise<CommandResult<Name>> {
    if (this.isClosed) throw new CommandError('session_ended', `Command "${name}" was sent after sign-out.`);

    const functionName = isTaskCommand(name) ? 'executeTaskCommand' : 'executeCommand';
    const timeout = isTaskCommand(name) ? TASK_COMMAND_TIMEOUT_MS : COMMAND_TIMEOUT_MS;
    const callFunction = httpsCallable<CommandRequest, CommandResult<Name>>(
      this.services.firebase.functions,
      functionName,
      { timeout },
    );

    try {
      // The SDK's own timeout does not cover refreshing the ID token.
      const { data } = await pTimeout(callFunction({ name, commandId, input }), { milliseconds: timeout });
      this.monitor.reportServerReply();
      return data;
    } catch (error) {
      const commandError = toCommandError(error);
      if (isOutcomeUnknown(commandError)) void this.monitor.checkHealth();
      else this.monitor.reportServerReply();
      throw commandError;
    }
  }

  /**
   * Sends a user's action. Repeating one that got no reply reuses its `commandId`, so it cannot run twice.
   * Once another action succeeds, the same input is a new intention and gets a new id.
   */
  async sendUserAction<Name extends CommandName>(
    name: Name,
    input: CommandInput<Name>,
    commandId: string,
  ): Promise<CommandResult<Name>> {
    try {
      const result = await this.send(name, input, commandId);
      this.unsettledCommandIds.clear();
      return result;
    } catch (error) {
      if (isOutcomeUnknown(toCommandError(error))) this.unsettledCommandIds.set(hashKey([name, input]), commandId);
      throw error;
    }
  }

  getUserActionId(name: CommandName, input: unknown): string {
    return this.unsettledCommandIds.get(hashKey([name, input])) ?? this.services.device.generateId();
  }
}
