// Hermes and React Native provide these globals, but React Native's types do not declare them.
declare function atob(base64: string): string;
declare function btoa(binary: string): string;
declare const performance: { now(): number };
