import { execFileSync } from "node:child_process";

/** Runs Expo's command line offline, as for a release, and gives its output. */
export const expoCommand = (args, env) =>
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    encoding: "utf8",
    stdio: "pipe",
    env: {
      ...process.env,
      NODE_ENV: "production",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...env
    }
  });
