import {useEffect, useState} from 'react';
import {useServices} from '../services';

export const useIsOffline = (): boolean => {
  const {connectivity} = useServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => connectivity.subscribe(setIsConnected), [connectivity]);
  return !isConnected;
};
