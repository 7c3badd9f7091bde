import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

export default function Profiles(): ReactElement {
  return <Redirect href="/" />;
}
