import { getStudentTone } from '../../theme/colors';
import { Avatar } from './Avatar';

export interface StudentIdentity {
  id: string;
  firstName: string;
  colorIndex: number;
}

export function StudentAvatar({ student, size }: { student: StudentIdentity; size?: number }) {
  return <Avatar name={student.firstName} tone={getStudentTone(student.colorIndex)} size={size} />;
}
