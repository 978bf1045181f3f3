import { defineConfig } from 'vitest/config';
import base from '../../vitest.config.ts';

// These need Kannel and SeaweedFS, which .ci/run installs. `npm test` leaves them out.
export default defineConfig({ test: { ...base.test, include: ['test/integration/*.integration.ts'] } });
