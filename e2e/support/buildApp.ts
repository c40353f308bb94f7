import { buildWebIfStale } from '../../scripts/webBuild.ts';

export default buildWebIfStale;
