import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import AuthForm from '@/components/auth/AuthForm';
import AuthFrame from '@/components/auth/AuthFrame';
import { currentUserId } from '@/stores/session';

export default function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  // Screens are rebuilt when a session starts; as a route of its own, this one then steps aside.
  useEffect(() => {
    if (currentUserId()) navigation.goBack();
  }, [navigation]);
  return (
    <AuthFrame>
      <AuthForm />
    </AuthFrame>
  );
}
