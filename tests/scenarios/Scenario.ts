import type { CommandInput, CommandName, CommandResult } from '@kezek/domain';
import type { TestEmployee } from '../../dev/fixtures/TestEmployee';
import type { SeedContext } from '../../dev/seed/SeedContext';

export interface RouteRequest {
  method: 'get' | 'post';
  /** The route's declared path, such as `/requests/:requestId`. */
  path: string;
  params?: Record<string, string>;
  /** The JSON body of a POST, or the query of a GET. */
  input?: object;
}

/** Sends a scenario's steps. The benchmark times each one; the fault test first sends corrupted copies of it. */
export interface ScenarioDriver {
  executeCommand<Name extends CommandName>(
    employee: TestEmployee,
    name: Name,
    input: CommandInput<Name>,
  ): Promise<CommandResult<Name>>;
  /** `guestPath` is from `TestBusiness.createGuestPath`. */
  requestAsGuest<Result = Record<string, string>>(guestPath: string, request: RouteRequest): Promise<Result>;
  requestAsPlatform<Result = Record<string, string>>(request: RouteRequest): Promise<Result>;
}

/** One module's part in the benchmark and the fault test. Each function receives a copy of the seeded business. */
export interface Scenario {
  /** Sends each of the module's commands and routes at least once, all successfully. It can be run repeatedly. */
  runEveryOperation(context: SeedContext, driver: ScenarioDriver): Promise<void>;
  /** Adds a year of closed records by direct batch writes. No screen may read more because of them. */
  addHistory?(context: SeedContext): Promise<void>;
  /** Adds current records until the business is a large one: 200 tables, 1,000 dishes, 200 sites and the like. */
  addScale?(context: SeedContext): Promise<void>;
}
