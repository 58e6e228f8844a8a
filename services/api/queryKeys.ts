/** The root query key of each API resource. Live updates and mutations invalidate by these. */

export const queryKeys = {
  account: ["account"],
  breachChecks: ["breachChecks"],
  devices: ["devices"],
  networkInfo: ["networkInfo"],
  posts: ["posts"],
  servers: ["servers"],
  subscription: ["subscription"],
} as const;
