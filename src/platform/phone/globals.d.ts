/** React Native provides this global, but its types do not declare it. */
declare const performance: { now(): number };
