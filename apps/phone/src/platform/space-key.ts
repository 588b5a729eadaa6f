// On a phone the system decides what an attached keyboard's keys do.
export {};
