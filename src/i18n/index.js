// All of the app's text, in English. A line that takes values is a function.
import { common } from './common.js';
import { driving } from './driving.js';
import { setup } from './setup.js';
import { unseen } from './unseen.js';

export const text = { ...common, ...setup, ...driving, ...unseen };
