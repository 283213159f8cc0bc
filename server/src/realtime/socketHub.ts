import type { Session } from '../http/session.ts';

export interface Frame {
  type: string;
  data: unknown;
}

export interface Connection {
  session: Session;
  sendText(text: string): void;
  close(code: number): void;
  onClose(listener: () => void): void;
}

/** Each connection is subscribed to its own `user:` and `session:` topics. */
export type Topic = `${'user' | 'session' | 'show'}:${string}`;

/** The sockets that are open on this process, by topic. */
export interface SocketHub {
  subscribe(connection: Connection, topic: Topic): void;
  unsubscribe(connection: Connection, topic: Topic): void;
  unsubscribeAll(connection: Connection): void;
  getConnections(topic: Topic): Connection[];
  broadcast(topic: Topic, frame: Frame): void;
}

export function sendFrame(connection: Connection, frame: Frame): void {
  connection.sendText(JSON.stringify(frame));
}

export function createSocketHub(): SocketHub {
  const connectionsByTopic = new Map<Topic, Set<Connection>>();
  const topicsByConnection = new Map<Connection, Set<Topic>>();

  function unsubscribe(connection: Connection, topic: Topic): void {
    const connections = connectionsByTopic.get(topic);
    connections?.delete(connection);
    topicsByConnection.get(connection)?.delete(topic);

    if (connections?.size === 0) {
      connectionsByTopic.delete(topic);
    }
  }

  return {
    unsubscribe,

    subscribe(connection, topic) {
      const connections = connectionsByTopic.get(topic) ?? new Set();
      const topics = topicsByConnection.get(connection) ?? new Set();
      connectionsByTopic.set(topic, connections.add(connection));
      topicsByConnection.set(connection, topics.add(topic));
    },

    unsubscribeAll(connection) {
      topicsByConnection
        .get(connection)
        ?.forEach(topic => unsubscribe(connection, topic));
      topicsByConnection.delete(connection);
    },

    getConnections: topic => [...(connectionsByTopic.get(topic) ?? [])],

    broadcast(topic, frame) {
      const text = JSON.stringify(frame);
      connectionsByTopic
        .get(topic)
        ?.forEach(connection => connection.sendText(text));
    },
  };
}
