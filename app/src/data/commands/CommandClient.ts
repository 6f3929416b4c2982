import {
  CommandError,
  HOUR_MS,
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
/** After this long, the same input is a new intention, such as scanning the same check-in code the next day. */
const RETRY_WINDOW_MS = HOUR_MS;

export class CommandClient {
  isClosed = false;
  /** Each user action whose outcome is unknown, by the hash of its name and input. */
  private readonly unsettledActions = new Map<string, { commandId: string; failedAt: number }>();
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
      this.unsettledActions.clear();
      return result;
    } catch (error) {
      if (isOutcomeUnknown(toCommandError(error))) {
        this.unsettledActions.set(hashKey([name, input]), { commandId, failedAt: Date.now() });
      }
      throw error;
    }
  }

  getUserActionId(name: CommandName, input: unknown): string {
    const action = this.unsettledActions.get(hashKey([name, input]));
    const isRetry = action !== undefined && Date.now() - action.failedAt < RETRY_WINDOW_MS;
    return isRetry ? action.commandId : this.services.device.generateId();
  }
}
