import { browserSessionPersistence } from 'firebase/auth';
import { renderAdminConsole } from '../../web/src/admin/renderAdminConsole';
import { connectToEmulators } from '../connectToEmulators';
import { LOCAL_EMULATORS } from '../emulatorConfig';

renderAdminConsole(connectToEmulators({ ...LOCAL_EMULATORS, host: location.hostname }, browserSessionPersistence));
