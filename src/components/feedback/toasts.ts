import { Toast } from 'toastify-react-native';
import { getErrorMessage } from '../../services/getErrorMessage';

export function showSuccessToast(message: string): void {
  Toast.success(message);
}

export function showErrorToast(error: unknown): void {
  Toast.error(getErrorMessage(error));
}
