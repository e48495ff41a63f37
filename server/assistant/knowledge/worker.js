import { serialize } from 'node:v8';
import { parentPort } from 'node:worker_threads';
import { buildKnowledge } from './build.js';

parentPort.postMessage(serialize(buildKnowledge()));
