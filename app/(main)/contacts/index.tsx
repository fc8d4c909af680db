export { ContactListScreen as default } from '@/components/contacts/ContactListScreen';
