export { WeeklyNotesScreen as default } from '@/components/weeklyNotes/WeeklyNotesScreen';
