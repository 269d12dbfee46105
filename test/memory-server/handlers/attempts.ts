import {buildResult} from '../../attemptBuilders';
import type {Handlers} from '../types';

export function createAttemptRecords() {
  return {attemptResult: buildResult()};
}

export const attemptsHandlers: Handlers<'attempts'> = {
  'POST /attempts': ({store}) => store.attemptResult,
};
