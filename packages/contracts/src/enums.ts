import { z } from 'zod';

export const INSTRUMENTS = ['guitar', 'bass', 'drums', 'piano', 'vocals', 'other'] as const;
export const instrumentSchema = z.enum(INSTRUMENTS, 'Choose an instrument');
export type Instrument = z.infer<typeof instrumentSchema>;

export const CATEGORIES = ['riff', 'solo', 'cover', 'lesson', 'jam', 'original'] as const;
export const categorySchema = z.enum(CATEGORIES, 'Choose a category');
export type Category = z.infer<typeof categorySchema>;

export const SKILL_LEVELS = ['beginner', 'intermediate', 'advanced', 'pro'] as const;
export const skillLevelSchema = z.enum(SKILL_LEVELS, 'Choose a level');
export type SkillLevel = z.infer<typeof skillLevelSchema>;

/** In signal chain order. */
export const GEAR_TYPES = ['instrument', 'pedal', 'amp', 'other'] as const;
export const gearTypeSchema = z.enum(GEAR_TYPES, 'Choose a type of gear');
export type GearType = z.infer<typeof gearTypeSchema>;
