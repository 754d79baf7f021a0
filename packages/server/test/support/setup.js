// Clears each test file's scratch folders once it has run.
import { afterAll } from 'vitest';
import { removeScratchDirs } from './scratch';

afterAll(removeScratchDirs);
