import { useState } from 'react';
import { newId } from '../platform/ids';

/**
 * Names what a form is about to create, so that trying again after a lost reply cannot create it
 * twice, even with a field changed. Use it in a form that goes away once it has succeeded.
 */
export const useAttemptId = (): string => useState(newId)[0];
