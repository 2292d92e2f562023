import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDevice } from '../context/DeviceContext';
import { useServices } from '../context/ServicesContext';
import type { User } from '../types/account';

interface Credentials {
  email: string;
  password: string;
}

export function useSignIn(): UseMutationResult<User, Error, Credentials> {
  const { auth } = useServices();
  const device = useDevice();
  return useMutation({
    mutationFn: ({ email, password }) => auth.signIn(email, password),
    onSuccess: (lastUser) => device.update({ lastUser }),
  });
}
