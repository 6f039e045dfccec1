import type { Shoot, ShootStatus } from "../records";

/** Planned to completed is both steps at once. */
const MOVES: Record<ShootStatus, ShootStatus[]> = {
  planned: ["planned", "confirmed", "completed", "cancelled"],
  confirmed: ["confirmed", "completed", "cancelled"],
  completed: ["completed"],
  cancelled: ["planned", "cancelled"],
};

/** The statuses that a shoot may have next, its own included. A new one may be past work. */
export function statusesAfter(status: ShootStatus | undefined): ShootStatus[] {
  return status ? MOVES[status] : ["planned", "confirmed", "completed"];
}

export const canMoveTo = ({ status }: Shoot, next: ShootStatus): boolean =>
  next !== status && MOVES[status].includes(next);

export const isActive = (shoot: Pick<Shoot, "status">): boolean => shoot.status !== "cancelled";

export const isStillToDo = (shoot: Pick<Shoot, "status">): boolean =>
  isActive(shoot) && shoot.status !== "completed";
