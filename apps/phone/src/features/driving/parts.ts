import type { ComponentType } from 'react';

/** Drawn over every screen. */
export const DrivingOverlay: ComponentType = () => null;

/** Home's switch for driving mode. */
export const DrivingToggle: ComponentType = () => null;

/** The driving section of Settings. */
export const DrivingSettings: ComponentType = () => null;

/** Called as the app's code is first run, before any screen exists. */
export function registerDrivingTask(): void {}
