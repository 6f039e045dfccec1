import type { ShootStatus } from "@/domain/records";

import { CORPORATE, NEWBORN, PORTRAIT, WEDDING } from "./priceList";

type Booking = [
  daysAway: number,
  client: number,
  typeId: string,
  times: string,
  location: string,
  travelMinutes: number,
  price: number,
  deposit: number,
  paid: number,
  status: ShootStatus,
];

export const BOOKINGS: Booking[] = [
  [0, 0, PORTRAIT, "09:30-10:30", "Rosendal Garden", 30, 800, 200, 200, "confirmed"],
  [0, 1, CORPORATE, "13:00-15:00", "Pier 4", 25, 1200, 300, 1200, "confirmed"],
  [0, 2, PORTRAIT, "19:30-20:30", "Old Harbour", 20, 350, 100, 0, "planned"],
  [3, 3, NEWBORN, "10:00-12:00", "At home", 15, 450, 150, 50, "confirmed"],
  [7, 4, WEDDING, "12:00-15:00 17:00-23:00", "Lakeside Manor", 55, 3200, 800, 800, "confirmed"],
  [12, 5, PORTRAIT, "14:00-15:00", "Studio", 0, 300, 0, 0, "planned"],
  [16, 9, PORTRAIT, "10:00-11:00 11:00-12:00 13:00-14:00", "Hall", 20, 900, 250, 250, "confirmed"],
  [21, 6, WEDDING, "11:00-16:00", "City Hall", 20, 2400, 600, 2400, "confirmed"],
  [27, 1, CORPORATE, "09:00-12:00", "Pier 4", 25, 900, 0, 0, "planned"],
  [-4, 7, PORTRAIT, "16:00-17:00", "Rosendal Garden", 30, 400, 100, 400, "completed"],
  [-9, 5, PORTRAIT, "11:00-12:00", "Studio", 0, 300, 0, 0, "cancelled"],
  [-18, 4, PORTRAIT, "18:00-19:30", "Old Harbour", 20, 550, 150, 550, "completed"],
  [-41, 1, CORPORATE, "17:00-21:00", "Grand Hotel", 35, 1500, 400, 400, "completed"],
  [-66, 3, PORTRAIT, "10:00-11:00", "Studio", 0, 350, 100, 350, "completed"],
  [-95, 7, WEDDING, "13:00-01:00", "Birch Island", 70, 2900, 700, 2900, "completed"],
  [-130, 0, PORTRAIT, "12:00-13:00", "Studio", 0, 400, 100, 400, "completed"],
];
