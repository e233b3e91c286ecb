import type { Seeder } from './cast';

export const chatSeeder: Seeder = {};
