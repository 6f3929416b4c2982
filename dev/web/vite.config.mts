import { createBuildConfig } from '../../web/createBuildConfig.mts';

export default createBuildConfig(import.meta.dirname);
